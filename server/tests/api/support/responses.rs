use axum_test::TestResponse;
use serde_json::Value;

#[track_caller]
pub fn read_success(response: TestResponse) -> Value {
    response.assert_status_ok();
    response.json()
}

#[track_caller]
pub fn assert_error(response: &TestResponse, expected_status: u16, expected_code: &str) {
    let body: Value = response.json();
    let actual = (response.status_code().as_u16(), body["code"].as_str());
    assert_eq!(
        actual,
        (expected_status, Some(expected_code)),
        "body: {body}"
    );
}

#[track_caller]
pub fn assert_invalid_field(response: &TestResponse, expected_field: &str) {
    assert_error(response, 422, "invalid_input");
    let message = response.json::<Value>()["message"].to_string();
    assert!(
        message.contains(expected_field),
        "expected {expected_field} in {message}"
    );
}
