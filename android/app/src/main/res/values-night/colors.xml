<resources>
  <color name="splashscreen_background">#171D26</color>
</resources>