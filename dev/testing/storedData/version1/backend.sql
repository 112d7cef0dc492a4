-- The backend that device.sql last synchronised with, after migration 0003. Never edit this file.
CREATE TABLE account_writes (
    account_id uuid NOT NULL,
    version integer NOT NULL,
    write_id text NOT NULL
);
CREATE TABLE accounts (
    account_id uuid NOT NULL,
    email text,
    password_hash text,
    identity_issuer text,
    identity_subject text,
    reset_code_hash text,
    reset_code_expires_at timestamp with time zone,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE catalog_entries (
    catalog_name text NOT NULL,
    entry_index integer NOT NULL,
    entry jsonb NOT NULL
);
CREATE TABLE job_snapshots (
    account_id uuid NOT NULL,
    job_id uuid NOT NULL,
    data text NOT NULL
);
CREATE TABLE kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE records (
    account_id uuid NOT NULL,
    resource text NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    unique_key text,
    snapshot_revision integer NOT NULL,
    point_count integer NOT NULL,
    vectors text NOT NULL,
    data text NOT NULL
);
CREATE TABLE sessions (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    token_hash text NOT NULL,
    previous_token_hash text,
    refreshed_at timestamp with time zone NOT NULL
);
CREATE TABLE track_chunks (
    account_id uuid NOT NULL,
    job_id uuid NOT NULL,
    first_sequence_number integer NOT NULL,
    point_count integer NOT NULL,
    bytes bytea NOT NULL
);
ALTER TABLE ONLY track_chunks ALTER COLUMN bytes SET STORAGE EXTERNAL;
INSERT INTO account_writes VALUES ('00000000-0000-4000-8000-000000000001', 1, 'd564863a06629cae');
INSERT INTO account_writes VALUES ('00000000-0000-4000-8000-000000000001', 2, '7fcc09ad5a2b0d33');
INSERT INTO account_writes VALUES ('00000000-0000-4000-8000-000000000001', 3, 'a9906ace0e60c98e');
INSERT INTO account_writes VALUES ('00000000-0000-4000-8000-000000000001', 4, '97e00bc7123910ac');
INSERT INTO account_writes VALUES ('00000000-0000-4000-8000-000000000001', 5, 'ca9d7a11aa7926f8');
INSERT INTO account_writes VALUES ('00000000-0000-4000-8000-000000000001', 6, 'e8aaf6c1d24faff1');
INSERT INTO account_writes VALUES ('00000000-0000-4000-8000-000000000001', 7, '8456d435bc8f7d57');
INSERT INTO account_writes VALUES ('00000000-0000-4000-8000-000000000001', 8, '6461024e95870016');
INSERT INTO account_writes VALUES ('00000000-0000-4000-8000-000000000001', 9, '72ccc2db2543ca12');
INSERT INTO account_writes VALUES ('00000000-0000-4000-8000-000000000001', 10, 'e6a852293ef9455a');
INSERT INTO accounts VALUES ('00000000-0000-4000-8000-000000000001', 'sample@example.com', '$argon2id$v=19$m=19456,t=2,p=1$cGYMaQMdveZNwfo9zOHwTQ$eHLzj54szCJ1xesljTvXviFxpleiGu8MDyz4erzoGOw', 'https://id.example.com', 'sample', NULL, NULL, '2027-01-07 22:53:50.977261+00');
INSERT INTO catalog_entries VALUES ('dealers', 0, '{"id": "1", "lat": 37.9, "lon": 139.04, "name": "新潟営業所", "email": "", "phone": "025-000-0000", "region": "新潟県"}');
INSERT INTO catalog_entries VALUES ('support-items', 0, '{"id": "1", "url": "https://example.com/manual.pdf", "kind": "manual", "title": "Manual", "language": "en"}');
INSERT INTO job_snapshots VALUES ('00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000140', '{"revision":1,"snapshot":{"field":{"boundary":[{"lat":37.79999999999999,"lon":139},{"lat":37.79999999950755,"lon":139.0003406363412},{"lat":37.80090095962893,"lon":139.00034064047884},{"lat":37.800900960121375,"lon":139}],"obstacles":[],"entrance":null},"path":{"mode":"straight","pointA":{"lat":37.800090095895236,"lon":139.0001703183775},"pointB":{"lat":37.80081086399234,"lon":139.00017032003257},"headingDeg":null,"lengthM":null,"sourcePoints":[],"options":{"automaticTurns":false,"passHeadingDeg":null,"headlandLapCount":null,"workHeadland":true,"replayAsRecorded":false}},"vehicle":{"implementWidthM":3,"overlapM":0,"turnRadiusM":3.5,"frontOverhangM":3,"rearOverhangM":1.5,"allowReverse":true,"maxSpeedKmh":6},"route":{"origin":{"lat":37.8,"lon":139},"segments":[{"kind":"pass","reverse":false,"passNumber":1,"points":[{"x":15,"y":10},{"x":15,"y":90}]}]}}}');
INSERT INTO job_snapshots VALUES ('00000000-0000-4000-8000-000000000001', '1a964872-6046-4f96-958e-de0981d15e75', '{"revision":1,"snapshot":{"field":{"boundary":[{"lat":37.8,"lon":139},{"lat":37.8,"lon":139.00013625},{"lat":37.80036038,"lon":139.00013626},{"lat":37.80036038,"lon":139}],"obstacles":[[{"lat":37.80035137,"lon":139.00000227},{"lat":37.80035137,"lon":139.00000908},{"lat":37.80035588,"lon":139.00000568}]],"entrance":{"lat":37.8,"lon":139}},"path":{"mode":"straight","pointA":{"lat":37.8000901,"lon":139.00006813},"pointB":{"lat":37.80027029,"lon":139.00006813},"headingDeg":null,"lengthM":null,"sourcePoints":[],"options":{"automaticTurns":false,"passHeadingDeg":null,"headlandLapCount":null,"workHeadland":true,"replayAsRecorded":false}},"vehicle":{"implementWidthM":3,"overlapM":0.1,"turnRadiusM":3.5,"frontOverhangM":2.6,"rearOverhangM":1.5,"allowReverse":true,"maxSpeedKmh":6},"route":{"origin":{"lat":37.8,"lon":139},"segments":[{"kind":"pass","reverse":false,"passNumber":1,"points":[{"x":8.900238690422878,"y":2.600006486235165},{"x":8.900213328291386,"y":37.39955528940601}]},{"kind":"manual","reverse":false,"passNumber":0,"points":[{"x":8.900213328291386,"y":37.39955528940601},{"x":6.0002133282921575,"y":37.39955317586025}]},{"kind":"pass","reverse":false,"passNumber":2,"points":[{"x":6.0002133282921575,"y":37.39955317586025},{"x":6.000238690423629,"y":2.6000043728204503}]},{"kind":"manual","reverse":false,"passNumber":0,"points":[{"x":6.000238690423629,"y":2.6000043728204503},{"x":3.100238690424419,"y":2.6000022594057395}]},{"kind":"pass","reverse":false,"passNumber":3,"points":[{"x":3.100238690424419,"y":2.6000022594057395},{"x":3.1002133282929276,"y":37.39955106231449}]}]}}}');
INSERT INTO kysely_migration VALUES ('0001_accounts', '2027-01-07T22:53:50.498Z');
INSERT INTO kysely_migration VALUES ('0002_records', '2027-01-07T22:53:50.570Z');
INSERT INTO kysely_migration VALUES ('0003_catalogs', '2027-01-07T22:53:50.593Z');
INSERT INTO kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO records VALUES ('00000000-0000-4000-8000-000000000001', 'machines', '00000000-0000-4000-8000-000000000110', 1, '"kubota 60"', 0, 0, '{"id":{"76569b24ec19c9cb":1777593600000}}', '{"id":"00000000-0000-4000-8000-000000000110","createdAt":"2026-04-20T00:00:00.000Z","deletedAt":null,"name":"Ｋｕｂｏｔａ 60","type":"tractor","terminalId":"FL-1001","implementWidthM":2.4,"antennaOffsetXM":0,"antennaOffsetYM":0.5,"antennaOffsetZM":2.5,"frontOverhangM":2.6,"calibrated":true,"settings":{"steeringGain":1,"lookAheadM":3,"maxSpeedKmh":6,"wheelbaseM":2,"minTurnRadiusM":3.5,"syncedToTerminal":true},"calibration":{"steerCentreDeg":1.8,"headingBiasDeg":-1.3,"leftLimitDeg":52,"rightLimitDeg":50,"performedAt":"2026-04-20T00:00:00.000Z"},"presets":[{"id":"00000000-0000-4000-8000-000000000111","name":"代かき","workType":"puddling","implementWidthM":3,"overlapM":0.1,"rearOverhangM":1.5,"allowReverse":true}]}');
INSERT INTO records VALUES ('00000000-0000-4000-8000-000000000001', 'fields', '00000000-0000-4000-8000-000000000120', 2, NULL, 0, 0, '{"id":{"76569b24ec19c9cb":1777593600000}}', '{"id":"00000000-0000-4000-8000-000000000120","createdAt":"2026-04-01T00:00:00.000Z","deletedAt":null,"boundary":[{"lat":37.8,"lon":139},{"lat":37.8,"lon":139.00013625},{"lat":37.80036038,"lon":139.00013626},{"lat":37.80036038,"lon":139}],"obstacles":[[{"lat":37.80035137,"lon":139.00000227},{"lat":37.80035137,"lon":139.00000908},{"lat":37.80035588,"lon":139.00000568}]],"entrance":{"lat":37.8,"lon":139},"name":"北の田","areaHa":0.04798449475425141,"boundarySource":"driven","isAccuracyAcknowledged":true}');
INSERT INTO records VALUES ('00000000-0000-4000-8000-000000000001', 'paths', '00000000-0000-4000-8000-000000000130', 3, NULL, 0, 0, '{"id":{"76569b24ec19c9cb":1777593600000}}', '{"id":"00000000-0000-4000-8000-000000000130","createdAt":"2026-04-01T00:00:00.000Z","deletedAt":null,"mode":"straight","pointA":{"lat":37.8000901,"lon":139.00006813},"pointB":{"lat":37.80027029,"lon":139.00006813},"headingDeg":null,"lengthM":null,"sourcePoints":[],"options":{"automaticTurns":false,"passHeadingDeg":null,"headlandLapCount":null,"workHeadland":true,"replayAsRecorded":false},"fieldId":"00000000-0000-4000-8000-000000000120","name":"AB line","polyline":[{"lat":37.8000901,"lon":139.00006813},{"lat":37.80027029,"lon":139.00006813}],"spacingM":3,"previewMachineId":null,"previewPresetId":null,"source":null}');
INSERT INTO records VALUES ('00000000-0000-4000-8000-000000000001', 'paths', '00000000-0000-4000-8000-000000000131', 4, NULL, 0, 0, '{"id":{"76569b24ec19c9cb":1777593600300}}', '{"id":"00000000-0000-4000-8000-000000000131","createdAt":"2026-04-01T00:00:00.000Z","deletedAt":"2026-05-01T00:00:00.300Z","mode":"curve","pointA":{"lat":37.8000901,"lon":139.00006813},"pointB":{"lat":37.80027029,"lon":139.00006813},"headingDeg":null,"lengthM":null,"sourcePoints":[],"options":{"automaticTurns":false,"passHeadingDeg":null,"headlandLapCount":null,"workHeadland":true,"replayAsRecorded":false},"fieldId":"00000000-0000-4000-8000-000000000120","name":"곡선","polyline":[],"spacingM":3,"previewMachineId":null,"previewPresetId":null,"source":null}');
INSERT INTO records VALUES ('00000000-0000-4000-8000-000000000001', 'jobs', '00000000-0000-4000-8000-000000000140', 7, NULL, 1, 12, '{"id":{"76569b24ec19c9cb":1777593600300}}', '{"id":"00000000-0000-4000-8000-000000000140","createdAt":"2026-04-01T00:00:00.000Z","deletedAt":null,"machineId":"00000000-0000-4000-8000-000000000110","fieldId":"00000000-0000-4000-8000-000000000120","pathId":"00000000-0000-4000-8000-000000000131","presetId":null,"deviceId":"00000000-0000-4000-8000-000000000002","continuedJobId":null,"state":"completed","startedAt":"2025-04-01T00:00:00.000Z","endedAt":"2025-04-01T00:20:00.000Z","distanceWorkedM":900,"areaHa":0.27,"avgErrorCm":1.8,"durationMs":1200000,"trackPointCount":12,"workType":null,"note":"Wet 🚜","machineName":"Ｋｕｂｏｔａ 60","fieldName":"北の田","pathName":"곡선","implementWidthM":3,"outline":[{"lat":37.8,"lon":139},{"lat":37.8,"lon":139.00013625},{"lat":37.80036038,"lon":139.00013626},{"lat":37.80036038,"lon":139}]}');
INSERT INTO records VALUES ('00000000-0000-4000-8000-000000000001', 'jobs', '1a964872-6046-4f96-958e-de0981d15e75', 10, NULL, 1, 66, '{"id":{"76569b24ec19c9cb":1777593600600},"progress":{"76569b24ec19c9cb":1777593625900}}', '{"id":"1a964872-6046-4f96-958e-de0981d15e75","createdAt":"2026-05-01T00:00:00.600Z","deletedAt":null,"machineId":"00000000-0000-4000-8000-000000000110","fieldId":"00000000-0000-4000-8000-000000000120","pathId":"00000000-0000-4000-8000-000000000130","presetId":"00000000-0000-4000-8000-000000000111","deviceId":"00000000-0000-4000-8000-000000000002","continuedJobId":null,"state":"running","startedAt":"2026-05-01T00:00:00.600Z","endedAt":null,"distanceWorkedM":36.67356594923228,"areaHa":0.0109328125,"avgErrorCm":0.5875,"durationMs":24900,"trackPointCount":66,"workType":"puddling","note":"","machineName":"Ｋｕｂｏｔａ 60","fieldName":"北の田","pathName":"AB line","implementWidthM":3,"outline":[{"lat":37.8,"lon":139},{"lat":37.8,"lon":139.00013625},{"lat":37.80036038,"lon":139.00013626},{"lat":37.80036038,"lon":139}]}');
INSERT INTO sessions VALUES ('00000000-0000-4000-8000-000000000001', 'a511cd2c-492d-4322-8378-6b4eb6a6f4e3', 'Nzg1yYGUgsWIbriRLs83FwlzW_LCgNvDJn3NN4g7vtc', NULL, '2027-01-07 22:53:51.397+00');
INSERT INTO track_chunks VALUES ('00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000140', 0, 12, '\x0218e4f0f2941c840702010201000201020102cec689c86700000000000000000000008080b8e5a867d80400000000000000000000270202020202020202020202020202160204');
INSERT INTO track_chunks VALUES ('00000000-0000-4000-8000-000000000001', '1a964872-6046-4f96-958e-de0981d15e75', 0, 62, '\x027cd088f2941cd00741f0013205069d020494020aa30294020a04a502a6020b069b0203a602ad02a20206a1029a0212a902050807069c020601a30201020000030402980209910204a402a70204a6021787020300a80221950111338505eec98ac8671318060000060d001108030a02040d0a0809100f0303120a0b17120c0b0d090a12100d0201141507060f0604040c070b0a050b060a0203000c0b121117b0a9ae8dbc67d00faf0900000000c70100c80100c701c8010000c701c8010000c70100c801c701c80100c701c80100c70100000000c8010000c70100000000000000c80100c70100c801c70100c80100c7010000c8010000c801d804c70103110408080a0e00020b0709010002070204000c01030908100611000c0109150d0412060606180203040d0503000a040500010d090002010006000e01050202027a0204');
INSERT INTO track_chunks VALUES ('00000000-0000-4000-8000-000000000001', '1a964872-6046-4f96-958e-de0981d15e75', 62, 4, '\x0208b6f2f5941cd907a9012ba2968ac867020a05b895b18dbc67d00fe707c70116030707020402060404');
ALTER TABLE ONLY account_writes
    ADD CONSTRAINT account_writes_pkey PRIMARY KEY (account_id, version);
ALTER TABLE ONLY accounts
    ADD CONSTRAINT accounts_identity_issuer_identity_subject_key UNIQUE (identity_issuer, identity_subject);
ALTER TABLE ONLY accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (account_id);
ALTER TABLE ONLY catalog_entries
    ADD CONSTRAINT catalog_entries_pkey PRIMARY KEY (catalog_name, entry_index);
ALTER TABLE ONLY job_snapshots
    ADD CONSTRAINT job_snapshots_pkey PRIMARY KEY (account_id, job_id);
ALTER TABLE ONLY kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY records
    ADD CONSTRAINT records_pkey PRIMARY KEY (account_id, resource, id);
ALTER TABLE ONLY sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (account_id, id);
ALTER TABLE ONLY track_chunks
    ADD CONSTRAINT track_chunks_pkey PRIMARY KEY (account_id, job_id, first_sequence_number);
CREATE UNIQUE INDEX accounts_email ON accounts USING btree (email) WHERE (password_hash IS NOT NULL);
CREATE UNIQUE INDEX records_by_unique_key ON records USING btree (account_id, unique_key) WHERE (unique_key IS NOT NULL);
CREATE INDEX records_by_version ON records USING btree (account_id, resource, version);
ALTER TABLE ONLY account_writes
    ADD CONSTRAINT account_writes_account_id_fkey FOREIGN KEY (account_id) REFERENCES accounts(account_id) ON DELETE CASCADE;
ALTER TABLE ONLY job_snapshots
    ADD CONSTRAINT job_snapshots_account_id_fkey FOREIGN KEY (account_id) REFERENCES accounts(account_id) ON DELETE CASCADE;
ALTER TABLE ONLY records
    ADD CONSTRAINT records_account_id_fkey FOREIGN KEY (account_id) REFERENCES accounts(account_id) ON DELETE CASCADE;
ALTER TABLE ONLY sessions
    ADD CONSTRAINT sessions_account_id_fkey FOREIGN KEY (account_id) REFERENCES accounts(account_id) ON DELETE CASCADE;
ALTER TABLE ONLY track_chunks
    ADD CONSTRAINT track_chunks_account_id_fkey FOREIGN KEY (account_id) REFERENCES accounts(account_id) ON DELETE CASCADE;
