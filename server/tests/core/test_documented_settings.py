from fanchant.settings import ProductionSettings
from tests.documentation import get_documented_defaults


def format_default(field):
    if field.is_required():
        return "Required"
    return f"`{field.default}`".lower() if field.default else "None"


def test_deployment_page_lists_every_setting_with_its_default():
    fields = ProductionSettings.model_fields

    expected_defaults = {name.upper(): format_default(field) for name, field in fields.items()}

    assert get_documented_defaults() == expected_defaults
