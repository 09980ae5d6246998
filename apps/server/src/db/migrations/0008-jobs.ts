export default /* sql */ `
-- A new job replaces the previous one of its type on its gateway, so the table needs no pruning.
CREATE TABLE jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  gateway_id text NOT NULL,
  type text NOT NULL,
  connection_number integer NOT NULL,
  draft jsonb NOT NULL,
  progress jsonb NOT NULL DEFAULT '{}',
  result jsonb,
  started_at timestamptz NOT NULL
);
CREATE INDEX ON jobs (home_id);
CREATE UNIQUE INDEX jobs_running ON jobs (home_id, gateway_id) WHERE result IS NULL;
`;
