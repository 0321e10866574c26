<resources>
    <string name="app_name">Pugmark</string>
</resources>
