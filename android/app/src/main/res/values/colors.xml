<!-- Written by `npm run icons`. -->
<resources>
    <color name="page">#f5f6fa</color>
    <color name="accent">#5134c4</color>
    <color name="icon_background">#6f52e6</color>
</resources>
