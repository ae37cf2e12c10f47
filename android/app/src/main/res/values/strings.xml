<resources>
    <string name="app_name">Celerate</string>
</resources>
