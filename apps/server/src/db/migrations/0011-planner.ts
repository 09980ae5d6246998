export default /* sql */ `
CREATE TABLE flexible_loads (
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  device_id uuid NOT NULL,
  definition jsonb NOT NULL,
  baseline jsonb,
  run_now jsonb,
  status jsonb,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (home_id, device_id),
  FOREIGN KEY (device_id, home_id) REFERENCES devices (id, home_id) ON DELETE CASCADE
);

CREATE TABLE supply_limits (
  home_id uuid PRIMARY KEY REFERENCES homes ON DELETE CASCADE,
  supply_limit_w integer
);

CREATE TABLE plans (
  home_id uuid PRIMARY KEY REFERENCES homes ON DELETE CASCADE,
  timeline json NOT NULL
);

CREATE TABLE compared_tariffs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  name text NOT NULL,
  name_key text NOT NULL,
  tariff jsonb NOT NULL,
  feed_ids text[] NOT NULL,
  CONSTRAINT compared_tariffs_name_unique UNIQUE (home_id, name_key)
);

CREATE TABLE savings_alerts (
  home_id uuid PRIMARY KEY REFERENCES homes ON DELETE CASCADE,
  monthly_budget double precision,
  budget_alert_month date,
  always_on_alert_sent boolean NOT NULL DEFAULT false
);
`;
