<resources>
    <string name="app_name">Otterlane</string>
</resources>
