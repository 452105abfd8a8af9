import pytest

BUNDLE_PATH = "_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js"


@pytest.fixture(autouse=True)
def _export_web_app(settings, tmp_path):
    (tmp_path / "index.html").write_text("<title>Chalkdeck</title>")
    (tmp_path / BUNDLE_PATH).parent.mkdir(parents=True)
    (tmp_path / BUNDLE_PATH).write_text("start();" * 100)
    settings.WHITENOISE_ROOT = str(tmp_path)


def get_policy(response):
    directives = response["Content-Security-Policy"].split("; ")
    return dict(directive.split(" ", 1) for directive in directives)


@pytest.mark.parametrize("path", ["/", "/cards/123", "/accounts"])
def test_app_route_serves_the_index_page(client, path):
    assert client.get(path).content == b"<title>Chalkdeck</title>"


@pytest.mark.parametrize("path", ["/sync/other", "/account/", "/_expo/static/js/web/old.js"])
def test_unknown_api_or_asset_path_returns_404(client, path):
    response = client.get(path)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_app_route_returns_404_without_web_root(client, settings):
    settings.WHITENOISE_ROOT = None

    assert client.get("/").status_code == 404


def test_index_page_is_revalidated(client):
    assert client.get("/")["Cache-Control"] == "no-cache"


def test_hashed_bundle_is_immutable(client):
    assert "immutable" in client.get(f"/{BUNDLE_PATH}")["Cache-Control"]


def test_bundle_is_compressed(client):
    response = client.get(f"/{BUNDLE_PATH}", headers={"Accept-Encoding": "gzip"})

    assert response["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("path", ["/", "/index.html", f"/{BUNDLE_PATH}"])
def test_policy_allows_only_own_scripts_and_wasm(client, path):
    assert get_policy(client.get(path))["script-src"] == "'self' 'wasm-unsafe-eval'"


def test_policy_allows_the_configured_connect_origins(client, settings):
    settings.CSP_CONNECT_ORIGINS = ["https://crashes.example.test"]

    assert get_policy(client.get("/"))["connect-src"] == "'self' https://crashes.example.test"
