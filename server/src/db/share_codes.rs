use sqlx::PgConnection;

use crate::domain::share_code::generate_share_code;

/// Returns a code that no bike has.
pub async fn allocate_share_code(connection: &mut PgConnection) -> sqlx::Result<String> {
    loop {
        let code = generate_share_code();
        let bike_id = sqlx::query_scalar!("select id from bikes where share_code = $1", code)
            .fetch_optional(&mut *connection)
            .await?;
        if bike_id.is_none() {
            return Ok(code);
        }
    }
}
