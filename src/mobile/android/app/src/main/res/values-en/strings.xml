<resources>
    <string name="app_name">Musarok</string>
</resources>
