from graftline.schemas import ApiModel


def append_json_field(model: ApiModel, name: str, value_json: str) -> str:
    """Return the JSON text of `model` with one more field, whose value is JSON text already."""
    return model.model_dump_json().removesuffix("}") + f',"{name}":{value_json}}}'
