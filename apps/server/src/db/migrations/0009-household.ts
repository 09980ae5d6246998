export default /* sql */ `
ALTER TABLE memberships
  ADD expires_at timestamptz,
  ADD CHECK ((expires_at IS NULL) = (state = 'active')),
  ADD CHECK ((invited_email IS NOT NULL) = (state = 'invited'));
CREATE UNIQUE INDEX ON memberships (invited_email, home_id) WHERE state = 'invited';
CREATE INDEX ON memberships (expires_at) WHERE expires_at IS NOT NULL;

-- A swap names a member. A move-out names an address, which may have no account yet.
CREATE TABLE transfers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  home_id uuid NOT NULL UNIQUE REFERENCES homes ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('swap', 'move-out')),
  user_id uuid REFERENCES users ON DELETE CASCADE CHECK ((user_id IS NOT NULL) = (kind = 'swap')),
  email text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON transfers (user_id);
CREATE INDEX ON transfers (email);

-- A notice is deleted with the invitation, the transfer or the person that its content names.
ALTER TABLE notices
  ADD invitation_id uuid GENERATED ALWAYS AS ((content->>'invitationId')::uuid) STORED
    REFERENCES memberships ON DELETE CASCADE,
  ADD transfer_id uuid GENERATED ALWAYS AS ((content->>'transferId')::uuid) STORED
    REFERENCES transfers ON DELETE CASCADE,
  ADD person_id uuid GENERATED ALWAYS AS ((content->>'personId')::uuid) STORED
    REFERENCES users ON DELETE CASCADE;
CREATE INDEX ON notices (invitation_id) WHERE invitation_id IS NOT NULL;
CREATE INDEX ON notices (transfer_id) WHERE transfer_id IS NOT NULL;
CREATE INDEX ON notices (person_id) WHERE person_id IS NOT NULL;
`;
