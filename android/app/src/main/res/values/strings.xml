<resources>
    <string name="app_name">Furrowline</string>
</resources>
