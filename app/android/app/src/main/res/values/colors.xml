<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="iconBackground">#1a237e</color>
  <color name="colorPrimary">#023c69</color>
  <color name="notification_icon_color">#1a237e</color>
</resources>