EMAIL = "driver@example.com"
PASSWORD = "correct horse battery"


def register_user(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/register", json={"email": email, "password": password})


def log_in_user(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def get_auth_headers(auth_response):
    return {"Authorization": f"Bearer {auth_response.json()['token']}"}
