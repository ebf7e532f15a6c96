<!-- Tokens of src/shared/ui/palette.json that are needed before JavaScript runs. -->
<resources>
    <color name="action">#2563EB</color>
    <color name="background">#FAFBFC</color>
    <color name="primary">#215AE2</color>
</resources>
