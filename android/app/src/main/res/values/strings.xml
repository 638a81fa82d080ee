<resources>
    <string name="app_name" translatable="false">Keep Awake Browser</string>
</resources>
