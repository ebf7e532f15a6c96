from tests.api_requests import get_json


async def post_estimate(client, home, as_of="2026-05-01"):
    return await client.post(f"/homes/{home.id}/estimate", json={"asOf": as_of})


async def create_estimate(client, home, as_of="2026-05-01"):
    return (await post_estimate(client, home, as_of)).raise_for_status().json()


async def list_estimates(client, home):
    return await get_json(client, f"/homes/{home.id}/estimates")


async def update_home(client, home, body):
    (await client.patch(f"/homes/{home.id}", json=body)).raise_for_status()
