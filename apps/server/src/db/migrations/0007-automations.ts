export default /* sql */ `
ALTER TABLE hubs ADD is_synchronized boolean NOT NULL DEFAULT false;

CREATE TABLE scenarios (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  name text NOT NULL,
  name_key text NOT NULL,
  icon text NOT NULL,
  actions jsonb NOT NULL,
  favourite boolean NOT NULL DEFAULT false,
  UNIQUE (id, home_id),
  CONSTRAINT scenarios_name_unique UNIQUE (home_id, name_key)
);

CREATE TABLE automations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  name text NOT NULL,
  name_key text NOT NULL,
  enabled boolean NOT NULL,
  disabled_reason text,
  trigger jsonb NOT NULL,
  conditions jsonb NOT NULL,
  actions jsonb NOT NULL,
  scenario_id uuid,
  follows_calendar boolean NOT NULL,
  revision integer NOT NULL DEFAULT 0,
  trigger_phase text NOT NULL,
  next_run_id uuid NOT NULL,
  is_loop_reported boolean NOT NULL,
  due_at timestamptz,
  CONSTRAINT automations_name_unique UNIQUE (home_id, name_key),
  CONSTRAINT automations_scenario FOREIGN KEY (scenario_id, home_id)
    REFERENCES scenarios (id, home_id) ON DELETE SET NULL (scenario_id)
);
CREATE INDEX ON automations (due_at) WHERE due_at IS NOT NULL;

CREATE TABLE routines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  days integer[] NOT NULL,
  time text NOT NULL,
  scenario_id uuid,
  mode text,
  thermostat_ids uuid[] NOT NULL,
  exceptions jsonb NOT NULL,
  runs_when_away boolean NOT NULL,
  enabled boolean NOT NULL,
  disabled_reason text,
  due_at timestamptz,
  CONSTRAINT routines_scenario FOREIGN KEY (scenario_id, home_id)
    REFERENCES scenarios (id, home_id) ON DELETE SET NULL (scenario_id)
);
CREATE INDEX ON routines (home_id);
CREATE INDEX ON routines (due_at) WHERE due_at IS NOT NULL;

CREATE TABLE calendars (
  home_id uuid PRIMARY KEY REFERENCES homes ON DELETE CASCADE,
  mode_setpoints jsonb,
  away jsonb,
  setpoints_before_away jsonb
);

-- Runs and commands share a sequence, which orders them in the activity log.
CREATE TABLE runs (
  id uuid PRIMARY KEY,
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  source jsonb NOT NULL,
  source_id uuid GENERATED ALWAYS AS (coalesce((source->>'id')::uuid, home_id)) STORED,
  scenario_id uuid,
  exclusion_key uuid,
  automation_chain uuid[] NOT NULL,
  status text NOT NULL,
  skip_reason text,
  unmet_condition jsonb,
  steps jsonb NOT NULL,
  started_at timestamptz NOT NULL,
  sequence bigint NOT NULL DEFAULT nextval('commands_sequence_seq'),
  version integer NOT NULL DEFAULT 0,
  due_at timestamptz
);
CREATE UNIQUE INDEX ON runs (exclusion_key) WHERE status = 'running' AND exclusion_key IS NOT NULL;
CREATE INDEX ON runs (home_id, started_at);
CREATE INDEX ON runs (home_id) WHERE status = 'running';
CREATE INDEX ON runs (source_id, sequence);
CREATE INDEX ON runs (scenario_id, sequence) WHERE scenario_id IS NOT NULL;
CREATE INDEX ON runs USING gin (jsonb_path_query_array(steps, '$[*].action.deviceId') jsonb_path_ops)
  WITH (fastupdate = off);
CREATE INDEX ON runs (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX ON runs (due_at) WHERE due_at IS NOT NULL;

CREATE TABLE owed_commands (
  device_id uuid NOT NULL,
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  request_id uuid NOT NULL,
  preceding_request_ids uuid[] NOT NULL,
  action jsonb NOT NULL,
  cause jsonb NOT NULL,
  owed_since timestamptz NOT NULL,
  expires_at timestamptz,
  attempt_count integer NOT NULL,
  due_at timestamptz NOT NULL,
  PRIMARY KEY (home_id, device_id)
);
CREATE INDEX ON owed_commands (due_at);
`;
