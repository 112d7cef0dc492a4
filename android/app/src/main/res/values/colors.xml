<resources>
    <color name="icon_background">#0f3460</color>
    <color name="launch_background">#1a1a2e</color>
</resources>
