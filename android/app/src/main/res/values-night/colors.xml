<!-- Written by `npm run icons`. -->
<resources>
    <color name="page">#0c0e14</color>
    <color name="accent">#c4b8ff</color>
    <color name="icon_background">#6f52e6</color>
</resources>
