<!-- Shared by the dark and red themes, so green and blue are 0. -->
<resources>
  <color name="drawtube_menu_background">#000000</color>
  <color name="drawtube_menu_outline">#420000</color>
  <color name="drawtube_highlight">#33FF0000</color>
</resources>
