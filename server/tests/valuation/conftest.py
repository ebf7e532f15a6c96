from datetime import date

import pytest


@pytest.fixture
async def home(factory, user):
    return await factory.create_home(
        user,
        address_text="418 Alder St, Austin, TX 78701",
        purchase_price=400_000,
        purchase_date=date(2019, 5, 1),
    )
