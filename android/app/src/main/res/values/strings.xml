<resources>
    <string name="app_name">Second Supper</string>
</resources>
