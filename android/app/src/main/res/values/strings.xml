<resources>
    <string name="app_name">Fairjot</string>
</resources>
