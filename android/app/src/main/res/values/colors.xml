<resources>
    <color name="brand_violet">#7A3FD8</color>
    <color name="brand_blue">#2470D0</color>
    <color name="accent">#1068B5</color>
    <color name="launch_background">#7A3FD8</color>
</resources>
