<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <solid android:color="@color/drawtube_menu_background" />
  <stroke android:width="1dp" android:color="@color/drawtube_menu_outline" />
  <corners android:radius="12dp" />
</shape>
