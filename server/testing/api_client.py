import json
from collections.abc import Iterator, Sequence
from typing import Any, Self

import httpx2

from testing.records import PDF_CONTENT, Record

PASSWORD = "correct horse battery"


def encode_push(records: Sequence[object]) -> bytes:
    return json.dumps({"records": records}, separators=(",", ":")).encode()


class ApiClient:
    """The requests of one signed-in user."""

    def __init__(self, http_client: httpx2.Client, token: str) -> None:
        self.http_client = http_client
        self.token = token

    @classmethod
    def register_user(cls, http_client: httpx2.Client, email: str) -> Self:
        response = http_client.post("/auth/register", json={"email": email, "password": PASSWORD})
        return cls(http_client, response.raise_for_status().json()["token"])

    def send_request(self, method: str, path: str, **options: Any) -> httpx2.Response:
        content_type = "application/pdf" if method == "PUT" else "application/json"
        headers = {"Authorization": f"Bearer {self.token}", "Content-Type": content_type}
        return self.http_client.request(method, path, headers=headers, **options)

    def send_push(self, *records: object) -> httpx2.Response:
        return self.send_request("POST", "/sync/push", content=encode_push(records))

    def push_records(self, *records: Record) -> None:
        self.push_json(encode_push(records))

    def push_json(self, body: bytes) -> None:
        """Push the encoded `body` and raise unless all of its records are accepted."""
        response = self.send_request("POST", "/sync/push", content=body)
        rejected_records = response.raise_for_status().json()["rejectedRecords"]
        if rejected_records:
            raise ValueError(f"The server rejected {rejected_records}.")

    def pull_page(self, **parameters: str | int) -> Any:
        return self.send_request("GET", "/sync/pull", params=parameters).raise_for_status().json()

    def iterate_pages(self, **parameters: str | int) -> Iterator[Any]:
        while True:
            page = self.pull_page(**parameters)
            yield page
            if not page["hasMore"]:
                return
            if page["nextCursor"] == parameters.get("since"):
                raise ValueError("hasMore is true, but nextCursor equals since.")
            parameters["since"] = page["nextCursor"]

    def pull_records(self, **parameters: str | int) -> list[Record]:
        return [record for page in self.iterate_pages(**parameters) for record in page["records"]]

    def upload_file(self, file_id: str = "id-1", content: Any = PDF_CONTENT) -> httpx2.Response:
        return self.send_request("PUT", f"/files/{file_id}", content=content)

    def download_file(self, file_id: str = "id-1") -> httpx2.Response:
        return self.send_request("GET", f"/files/{file_id}")

    def delete_account(self) -> httpx2.Response:
        return self.send_request("DELETE", "/account")
