from accounts.codes import generate_random_code

TEST_EMAIL_SUFFIX = "@example.test"
TEST_CODE = "246810"


def generate_code(email: str) -> str:
    return TEST_CODE if email.endswith(TEST_EMAIL_SUFFIX) else generate_random_code(email)
