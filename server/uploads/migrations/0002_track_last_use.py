from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("uploads", "0001_initial")]

    operations = [
        migrations.RenameField(model_name="upload", old_name="created_at", new_name="last_used_at")
    ]
