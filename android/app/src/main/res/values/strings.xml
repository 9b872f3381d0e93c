<resources>
    <string name="app_name">SpadesScorekeeper</string>
</resources>
