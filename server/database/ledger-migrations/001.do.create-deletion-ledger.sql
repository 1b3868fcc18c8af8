CREATE TABLE deletion_ledger (
  -- SHA-256 of the deleted account's random id.
  account_hash bytea PRIMARY KEY,
  deleted_on date NOT NULL
);
