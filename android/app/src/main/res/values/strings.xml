<resources>
    <string name="app_name">Sayso</string>
</resources>
