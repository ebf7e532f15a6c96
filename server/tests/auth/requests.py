"""The requests that the tests of accounts repeat."""

EMAIL = "owner@example.com"
PASSWORD = "first-password"


async def sign_up(client, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/signup", json={"email": email, "password": password})


async def log_in(client, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def refresh_tokens(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def log_out(client, tokens):
    return await client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})


async def request_reset(client, email=EMAIL):
    return await client.post("/auth/password-reset", json={"email": email})


async def confirm_reset(client, code, email=EMAIL, password="second-password"):
    body = {"email": email, "code": code, "password": password}
    return await client.post("/auth/password-reset/confirm", json=body)


async def list_homes(client, tokens):
    return await client.get("/homes", headers=build_headers(tokens))


def build_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}
