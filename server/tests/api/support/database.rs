use axum_test::{TestRequest, TestResponse};
use sqlx::AssertSqlSafe;

use super::{TestApp, wait_until};

impl TestApp {
    /// Returns every row of every table as text, in a stable order.
    pub async fn dump_database(&self) -> Vec<String> {
        let pool = &self.state.pool;
        let statement: String = sqlx::query_scalar(
            "select string_agg(format('select %1$L || %1$I::text from %1$I', tablename), ' union all ')
                || ' order by 1'
             from pg_tables where schemaname = 'public'",
        )
        .fetch_one(pool)
        .await
        .unwrap();
        sqlx::query_scalar(AssertSqlSafe(statement))
            .fetch_all(pool)
            .await
            .unwrap()
    }

    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::query(statement)
            .execute(&self.state.pool)
            .await
            .unwrap();
    }

    /// Runs `statements` in a transaction that commits once `request` waits for one of its locks.
    pub async fn send_during_transaction(
        &self,
        statements: &'static str,
        request: TestRequest,
    ) -> TestResponse {
        let mut transaction = self.state.pool.begin().await.unwrap();
        sqlx::raw_sql(statements)
            .execute(&mut *transaction)
            .await
            .unwrap();
        let (response, ()) = tokio::join!(request, async {
            self.wait_until_blocked().await;
            transaction.commit().await.unwrap();
        });
        response
    }

    /// Returns once a statement in this test's database waits for a lock.
    pub async fn wait_until_blocked(&self) {
        let statement = "select from pg_stat_activity
            where datname = current_database() and wait_event_type = 'Lock'";
        wait_until(async || {
            let row = sqlx::query(statement)
                .fetch_optional(&self.state.pool)
                .await;
            row.unwrap().is_some()
        })
        .await;
    }
}
