<resources>
    <string name="app_name">Spades Score</string>
</resources>
