<resources>
    <string name="app_name">Laneway</string>
</resources>
