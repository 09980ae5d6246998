export default /* sql */ `
CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('previewed', 'storing', 'stored', 'failed')),
  progress_pct integer NOT NULL DEFAULT 0,
  summary jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz CHECK ((expires_at IS NOT NULL) = (status = 'previewed'))
);
CREATE INDEX ON imports (home_id, sequence);
CREATE INDEX ON imports (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE import_parts (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  part_index integer NOT NULL,
  meters json NOT NULL,
  PRIMARY KEY (import_id, part_index)
);

CREATE TABLE diagnoses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  answers jsonb NOT NULL,
  coverage jsonb NOT NULL,
  result jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON diagnoses (home_id, sequence);
`;
