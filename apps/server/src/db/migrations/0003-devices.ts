export default /* sql */ `
-- The spare room in each page lets a state report update its row without touching the indexes.
CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  protocol text NOT NULL,
  address text NOT NULL,
  gateway_id text NOT NULL,
  kind text NOT NULL,
  traits jsonb NOT NULL,
  supported_commands text[] NOT NULL,
  state jsonb NOT NULL,
  reachable boolean NOT NULL,
  last_seen timestamptz,
  link_quality integer,
  status_version bigint NOT NULL DEFAULT 0,
  name text NOT NULL,
  name_key text NOT NULL,
  room_id uuid,
  favourite boolean NOT NULL DEFAULT false,
  meter_role text,
  keep_on boolean NOT NULL DEFAULT false,
  off_alert_sent boolean NOT NULL DEFAULT false,
  cover_type text,
  reversed boolean NOT NULL DEFAULT false,
  favourite_position integer,
  door_contact_id uuid,
  deleted_at timestamptz,
  was_unpaired boolean NOT NULL DEFAULT false,
  UNIQUE (id, home_id),
  UNIQUE (home_id, protocol, address),
  CONSTRAINT devices_room FOREIGN KEY (home_id, room_id) REFERENCES rooms (home_id, id)
    ON DELETE SET NULL (room_id),
  FOREIGN KEY (door_contact_id, home_id) REFERENCES devices (id, home_id)
) WITH (fillfactor = 70);
CREATE UNIQUE INDEX devices_name_unique ON devices (name_key, home_id) WHERE deleted_at IS NULL;

CREATE TABLE commands (
  request_id uuid NOT NULL,
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  device_id uuid NOT NULL,
  command text NOT NULL,
  value double precision,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  cause jsonb NOT NULL,
  status text NOT NULL,
  reason text,
  ts timestamptz NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  due_at timestamptz NOT NULL,
  PRIMARY KEY (request_id, home_id)
);
CREATE INDEX ON commands (home_id, ts, device_id);
CREATE INDEX ON commands (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX ON commands (due_at) WHERE status = 'sent';
`;
