def test_unknown_path_has_the_error_body(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not Found"}


def test_oversized_body_gets_413_with_the_error_body(client):
    response = client.post("/sync", content=b" " * (10 * 1024 * 1024 + 1))

    assert response.status_code == 413
    assert response.json()["code"] == "body_too_large"


def test_oversized_body_without_a_length_gets_413(client):
    chunks = (b" " * 1024 * 1024 for _ in range(11))

    response = client.post("/sync", content=chunks)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
