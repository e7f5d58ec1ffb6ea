"""Write the API's OpenAPI document to openapi.json."""

import json
from pathlib import Path

from app.main import app

if __name__ == "__main__":
    output_path = Path(__file__).parent.parent / "openapi.json"
    output_path.write_text(json.dumps(app.openapi(), indent=2) + "\n")
