<selector xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:state_pressed="true" android:drawable="@color/drawtube_highlight" />
  <item android:state_focused="true" android:drawable="@color/drawtube_highlight" />
  <item android:drawable="@android:color/transparent" />
</selector>
