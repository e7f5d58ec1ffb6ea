import pytest

from testing.records import PDF_CONTENT, build_record, build_tombstone
from tests.helpers import get_error, get_row_counts, lock_table, wait_until_blocked

MAX_FILE_BYTES = 10 * 1024 * 1024


@pytest.fixture(autouse=True)
def export_records(api):
    api.push_records(build_record("export_file", "id-1"), build_record("export_file", "id-2"))


@pytest.fixture
def quota_of_one_file(monkeypatch):
    monkeypatch.setattr("app.services.files.STORAGE_QUOTA_BYTES", len(PDF_CONTENT))


def test_download_returns_the_uploaded_pdf(api):
    assert api.upload_file().status_code == 204

    response = api.download_file()

    assert (response.headers["Content-Type"], response.content) == ("application/pdf", PDF_CONTENT)


def test_repeated_upload_counts_once_against_the_quota(api, quota_of_one_file):
    assert [api.upload_file().status_code for _ in range(2)] == [204, 204]


def test_upload_without_a_record_is_404(api):
    assert get_error(api.upload_file("unknown")) == (404, "export_file_not_found")


def test_download_before_the_upload_is_404(api):
    assert get_error(api.download_file()) == (404, "file_not_uploaded")


@pytest.mark.parametrize("content", [b"", b"<html>%PDF-1.7</html>"])
def test_upload_of_other_content_is_415(api, content):
    assert get_error(api.upload_file(content=content)) == (415, "not_a_pdf")


def test_upload_of_10_mb_is_stored(api):
    api.upload_file(content=PDF_CONTENT.ljust(MAX_FILE_BYTES))

    assert len(api.download_file().content) == MAX_FILE_BYTES


@pytest.mark.parametrize("is_chunked", [False, True])
def test_upload_over_10_mb_is_413(api, is_chunked):
    content = PDF_CONTENT.ljust(MAX_FILE_BYTES + 1)

    response = api.upload_file(content=iter([content]) if is_chunked else content)

    assert get_error(response) == (413, "file_too_large")


def test_upload_is_authenticated_before_its_body_is_read(client):
    chunks = iter([PDF_CONTENT])

    response = client.put("/files/id-1", content=(chunk for chunk in chunks))

    assert (response.status_code, list(chunks)) == (401, [PDF_CONTENT])


def test_upload_beyond_200_mb_per_account_is_413(api):
    for index in range(20):
        api.push_records(build_record("export_file", f"large-{index}"))
        api.upload_file(f"large-{index}", PDF_CONTENT.ljust(MAX_FILE_BYTES)).raise_for_status()

    assert get_error(api.upload_file()) == (413, "storage_quota_exceeded")


def test_concurrent_uploads_cannot_exceed_the_quota(api, executor, quota_of_one_file):
    with lock_table("file_content"):
        responses = executor.map(api.upload_file, ["id-1", "id-2"])
        wait_until_blocked(2)

    assert sorted(response.status_code for response in responses) == [204, 413]


def test_quota_is_per_account(api, other_api, quota_of_one_file):
    api.upload_file("id-1")
    other_api.push_records(build_record("export_file", "id-2"))

    assert other_api.upload_file("id-2").status_code == 204


def test_tombstone_removes_the_content(api):
    api.upload_file()

    api.push_records(build_tombstone("export_file", version=1))

    assert "file_content" not in get_row_counts()
    assert get_error(api.download_file()) == (404, "export_file_not_found")


def test_editing_the_record_keeps_the_content(api):
    api.upload_file()

    api.push_records(build_record("export_file", version=1, fileName="May.pdf"))

    assert api.download_file().content == PDF_CONTENT


def test_file_name_is_percent_encoded_in_its_header(api):
    api.push_records(build_record("export_file", version=1, fileName='../월";\r\nA: b.pdf'))
    api.upload_file()

    assert api.download_file().headers["Content-Disposition"] == (
        "attachment; filename*=UTF-8''..%2F%EC%9B%94%22%3B%0D%0AA%3A%20b.pdf"
    )
