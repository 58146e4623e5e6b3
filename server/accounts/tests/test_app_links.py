def test_ios_association_names_the_app_and_its_paths(client, settings):
    settings.APPLE_TEAM_ID = "TEAM"
    [app] = client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]
    assert app["appIDs"] == ["TEAM.app.pacemark"]
    assert {"/": "/sign-in/*"} in app["components"]


def test_android_statement_names_the_package_and_its_certificates(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB"]
    [statement] = client.get("/.well-known/assetlinks.json").json()
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.pacemark",
        "sha256_cert_fingerprints": ["AA:BB"],
    }


def test_unconfigured_server_associates_no_app(client):
    association = client.get("/.well-known/apple-app-site-association").json()
    assert association["applinks"]["details"] == []
    assert client.get("/.well-known/assetlinks.json").json() == []
