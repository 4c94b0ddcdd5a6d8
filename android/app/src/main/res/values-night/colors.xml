<resources>
    <color name="accent">#74BBFF</color>
    <color name="launch_background">#45208C</color>
</resources>
