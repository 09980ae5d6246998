export default /* sql */ `
CREATE TABLE hubs (
  serial text PRIMARY KEY,
  serial_key text NOT NULL UNIQUE,
  secret_hash text NOT NULL,
  claim_code_hash text NOT NULL,
  epoch integer NOT NULL DEFAULT 0,
  connection_number integer NOT NULL DEFAULT 0,
  instance_id integer,
  started_at timestamptz,
  offline_since timestamptz,
  outage_alert text CHECK (outage_alert IN ('notice', 'mail')),
  gateways jsonb NOT NULL DEFAULT '[]',
  CHECK ((instance_id IS NULL) <> (offline_since IS NULL))
);

CREATE TABLE homes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  hub_serial text NOT NULL UNIQUE REFERENCES hubs,
  timezone text NOT NULL,
  grid_zone text,
  coordinates jsonb,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'resetting')),
  reset_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'member', 'installer')),
  energy_access boolean NOT NULL,
  invited_email text,
  state text NOT NULL CHECK (state IN ('invited', 'active', 'revoked')),
  created_at timestamptz NOT NULL,
  CHECK (state <> 'active' OR user_id IS NOT NULL),
  CHECK (role <> 'owner' OR state = 'active')
);
CREATE INDEX ON memberships (home_id);
CREATE INDEX ON memberships (user_id);
CREATE UNIQUE INDEX memberships_active_unique ON memberships (home_id, user_id)
  WHERE state = 'active';
CREATE UNIQUE INDEX memberships_one_owner ON memberships (home_id) WHERE role = 'owner';
CREATE UNIQUE INDEX memberships_one_installer ON memberships (home_id)
  WHERE role = 'installer' AND state = 'active';

-- The index allows at most one owner. These triggers require at least one, at commit.
CREATE FUNCTION require_home_owner() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  checked_home_id uuid;
BEGIN
  IF TG_TABLE_NAME = 'homes' THEN checked_home_id := NEW.id;
  ELSE checked_home_id := OLD.home_id;
  END IF;
  IF EXISTS (SELECT FROM homes WHERE id = checked_home_id)
    AND NOT EXISTS (SELECT FROM memberships WHERE home_id = checked_home_id AND role = 'owner')
  THEN
    RAISE check_violation USING MESSAGE = format('home %s has no owner', checked_home_id);
  END IF;
  RETURN NULL;
END $$;
CREATE CONSTRAINT TRIGGER homes_require_owner AFTER INSERT ON homes
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION require_home_owner();
CREATE CONSTRAINT TRIGGER memberships_require_owner AFTER UPDATE OR DELETE ON memberships
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW WHEN (OLD.role = 'owner')
  EXECUTE FUNCTION require_home_owner();

CREATE TABLE zones (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  name text NOT NULL,
  name_key text NOT NULL,
  UNIQUE (home_id, id),
  CONSTRAINT zones_name_unique UNIQUE (home_id, name_key)
);

-- Foreign keys include home_id, so that no row can point into another home.
CREATE TABLE rooms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
  name text NOT NULL,
  name_key text NOT NULL,
  zone_id uuid,
  "order" integer NOT NULL,
  UNIQUE (home_id, id),
  CONSTRAINT rooms_name_unique UNIQUE (home_id, name_key),
  CONSTRAINT rooms_zone FOREIGN KEY (home_id, zone_id) REFERENCES zones (home_id, id)
    ON DELETE SET NULL (zone_id)
);
`;
