export default /* sql */ `
CREATE TABLE tasks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL,
  key text NOT NULL,
  home_id uuid REFERENCES homes ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  payload jsonb NOT NULL,
  due_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  UNIQUE (kind, key)
);
CREATE INDEX ON tasks (kind, due_at);
CREATE INDEX ON tasks (home_id) WHERE home_id IS NOT NULL;
CREATE INDEX ON tasks (user_id) WHERE user_id IS NOT NULL;

CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  content jsonb NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notices (user_id, sequence);
CREATE INDEX ON notices (home_id);
CREATE INDEX ON notices (created_at);
`;
