<resources>
    <string name="app_name">CoverTrail</string>
</resources>
