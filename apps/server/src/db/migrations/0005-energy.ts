export default /* sql */ `
-- A row holds one day of one meter, so ten years of 30 meters are 110,000 rows, not 10 million.
CREATE TABLE measurement_days (
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  utc_day integer NOT NULL,
  last_utc_day integer NOT NULL,
  source text NOT NULL CHECK (source IN ('hub', 'import', 'correction')),
  meter_id uuid NOT NULL,
  role text CHECK ((role IS NULL) = (source = 'hub')),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  measurements json NOT NULL,
  UNIQUE NULLS NOT DISTINCT (home_id, utc_day, meter_id, role)
);
CREATE INDEX ON measurement_days (home_id, last_utc_day) WHERE last_utc_day > utc_day;

CREATE TABLE home_reading_days (
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  date date NOT NULL,
  start_ms bigint NOT NULL,
  readings json NOT NULL,
  PRIMARY KEY (home_id, date)
);

CREATE TABLE device_reading_days (
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  date date NOT NULL,
  device_id uuid NOT NULL,
  consumed_wh double precision NOT NULL,
  hourly_wh json NOT NULL,
  PRIMARY KEY (home_id, date, device_id)
);

CREATE TABLE tariff_versions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  valid_from date NOT NULL,
  tariff jsonb NOT NULL,
  feed_ids text[] NOT NULL,
  CONSTRAINT tariff_versions_date_unique UNIQUE (home_id, valid_from)
);

-- A row of these two tables comes from a home's file, or from a feed that all homes share.
CREATE TABLE day_colours (
  home_id uuid REFERENCES homes ON DELETE CASCADE,
  date date NOT NULL,
  colour text NOT NULL CHECK (colour IN ('blue', 'white', 'red')),
  UNIQUE NULLS NOT DISTINCT (home_id, date)
);

CREATE TABLE price_days (
  home_id uuid REFERENCES homes ON DELETE CASCADE,
  agile_region text CHECK ((agile_region IS NULL) <> (home_id IS NULL)),
  direction text NOT NULL CHECK (direction IN ('import', 'export')),
  utc_day integer NOT NULL,
  slots json NOT NULL,
  UNIQUE NULLS NOT DISTINCT (home_id, agile_region, direction, utc_day)
);

CREATE TABLE feed_polls (
  feed_id text PRIMARY KEY,
  due_at timestamptz NOT NULL,
  history_fetched_at timestamptz
);
`;
