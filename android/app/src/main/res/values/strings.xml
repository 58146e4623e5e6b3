<resources>
    <string name="app_name">Pacemark</string>
    <string name="upcoming_widget_name">Coming up</string>
    <string name="upcoming_widget_description">Your next dates and the books you’re reading.</string>
    <string name="quote_widget_name">Quotes</string>
    <string name="quote_widget_description">The lines you saved, one after another.</string>
</resources>
