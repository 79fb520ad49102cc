<resources>
  <color name="drawtube_menu_background">#FFFFFF</color>
  <color name="drawtube_menu_outline">#D9D9D9</color>
  <color name="drawtube_highlight">#1F000000</color>

  <style name="DrawtubePopupMenu" parent="@android:style/Widget.Material.PopupMenu">
    <item name="android:popupBackground">@drawable/drawtube_menu_background</item>
  </style>

  <!-- A plain selector replaces the ripple, which sparkles white from Android 12. -->
  <style name="DrawtubeMenuList" parent="@android:style/Widget.Material.ListView.DropDown">
    <item name="android:listSelector">@drawable/drawtube_menu_selector</item>
  </style>
</resources>
