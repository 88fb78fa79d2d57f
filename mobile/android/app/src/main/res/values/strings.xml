<resources>
    <string name="app_name">Beehive Seats</string>
</resources>
