use sqlx::PgConnection;
use uuid::Uuid;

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

/// Invalidates the bike's code. The caller holds the row lock.
pub async fn replace_share_code(connection: &mut PgConnection, bike_id: Uuid) -> sqlx::Result<()> {
    let code = allocate_share_code(connection).await?;
    sqlx::query!(
        "update bikes set share_code = $2 where id = $1",
        bike_id,
        code
    )
    .execute(connection)
    .await?;
    Ok(())
}
