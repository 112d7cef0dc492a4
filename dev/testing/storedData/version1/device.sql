-- A device database of schema version 1, killed during a job. Never edit this file.
CREATE TABLE machines (id TEXT PRIMARY KEY, created_at TEXT NOT NULL, deleted_at TEXT, version INTEGER, remote_state TEXT, vectors TEXT NOT NULL, data TEXT NOT NULL);
INSERT INTO machines VALUES('00000000-0000-4000-8000-000000000110','2026-04-20T00:00:00.000Z',NULL,1,'{"vectors":{"id":{"76569b24ec19c9cb":1777593600000}},"snapshotRevision":0,"pointCount":0,"isDeleted":false}','{"id":{"76569b24ec19c9cb":1777593600000}}','{"id":"00000000-0000-4000-8000-000000000110","createdAt":"2026-04-20T00:00:00.000Z","deletedAt":null,"name":"Ｋｕｂｏｔａ 60","type":"tractor","terminalId":"FL-1001","implementWidthM":2.4,"antennaOffsetXM":0,"antennaOffsetYM":0.5,"antennaOffsetZM":2.5,"frontOverhangM":2.6,"calibrated":true,"settings":{"steeringGain":1,"lookAheadM":3,"maxSpeedKmh":6,"wheelbaseM":2,"minTurnRadiusM":3.5,"syncedToTerminal":true},"calibration":{"steerCentreDeg":1.8,"headingBiasDeg":-1.3,"leftLimitDeg":52,"rightLimitDeg":50,"performedAt":"2026-04-20T00:00:00.000Z"},"presets":[{"id":"00000000-0000-4000-8000-000000000111","name":"代かき","workType":"puddling","implementWidthM":3,"overlapM":0.1,"rearOverhangM":1.5,"allowReverse":true}]}');
CREATE TABLE fields (id TEXT PRIMARY KEY, created_at TEXT NOT NULL, deleted_at TEXT, version INTEGER, remote_state TEXT, vectors TEXT NOT NULL, data TEXT NOT NULL);
INSERT INTO fields VALUES('00000000-0000-4000-8000-000000000120','2026-04-01T00:00:00.000Z',NULL,2,'{"vectors":{"id":{"76569b24ec19c9cb":1777593600000}},"snapshotRevision":0,"pointCount":0,"isDeleted":false}','{"id":{"76569b24ec19c9cb":1777593600000},"name":{"76569b24ec19c9cb":1777593627400}}','{"id":"00000000-0000-4000-8000-000000000120","createdAt":"2026-04-01T00:00:00.000Z","deletedAt":null,"boundary":[{"lat":37.8,"lon":139},{"lat":37.8,"lon":139.00013625},{"lat":37.80036038,"lon":139.00013626},{"lat":37.80036038,"lon":139}],"obstacles":[[{"lat":37.80035137,"lon":139.00000227},{"lat":37.80035137,"lon":139.00000908},{"lat":37.80035588,"lon":139.00000568}]],"entrance":{"lat":37.8,"lon":139},"name":"東の田","areaHa":0.04798449475425141,"boundarySource":"driven","isAccuracyAcknowledged":true}');
CREATE TABLE paths (id TEXT PRIMARY KEY, created_at TEXT NOT NULL, deleted_at TEXT, field_id TEXT NOT NULL, version INTEGER, remote_state TEXT, vectors TEXT NOT NULL, data TEXT NOT NULL);
INSERT INTO paths VALUES('00000000-0000-4000-8000-000000000130','2026-04-01T00:00:00.000Z',NULL,'00000000-0000-4000-8000-000000000120',3,'{"vectors":{"id":{"76569b24ec19c9cb":1777593600000}},"snapshotRevision":0,"pointCount":0,"isDeleted":false}','{"id":{"76569b24ec19c9cb":1777593600000}}','{"id":"00000000-0000-4000-8000-000000000130","createdAt":"2026-04-01T00:00:00.000Z","deletedAt":null,"mode":"straight","pointA":{"lat":37.8000901,"lon":139.00006813},"pointB":{"lat":37.80027029,"lon":139.00006813},"headingDeg":null,"lengthM":null,"sourcePoints":[],"options":{"automaticTurns":false,"passHeadingDeg":null,"headlandLapCount":null,"workHeadland":true,"replayAsRecorded":false},"fieldId":"00000000-0000-4000-8000-000000000120","name":"AB line","polyline":[{"lat":37.8000901,"lon":139.00006813},{"lat":37.80027029,"lon":139.00006813}],"spacingM":3,"previewMachineId":null,"previewPresetId":null,"source":null}');
INSERT INTO paths VALUES('00000000-0000-4000-8000-000000000131','2026-04-01T00:00:00.000Z','2026-05-01T00:00:00.300Z','00000000-0000-4000-8000-000000000120',4,'{"vectors":{"id":{"76569b24ec19c9cb":1777593600300}},"snapshotRevision":0,"pointCount":0,"isDeleted":true}','{"id":{"76569b24ec19c9cb":1777593600300}}','{"id":"00000000-0000-4000-8000-000000000131","deletedAt":"2026-05-01T00:00:00.300Z","createdAt":"2026-04-01T00:00:00.000Z","mode":"curve","pointA":{"lat":37.8000901,"lon":139.00006813},"pointB":{"lat":37.80027029,"lon":139.00006813},"headingDeg":null,"lengthM":null,"sourcePoints":[],"options":{"automaticTurns":false,"passHeadingDeg":null,"headlandLapCount":null,"workHeadland":true,"replayAsRecorded":false},"fieldId":"00000000-0000-4000-8000-000000000120","name":"곡선","polyline":[],"spacingM":3,"previewMachineId":null,"previewPresetId":null,"source":null}');
CREATE TABLE jobs (id TEXT PRIMARY KEY, created_at TEXT NOT NULL, deleted_at TEXT, machine_id TEXT NOT NULL, field_id TEXT NOT NULL, state TEXT NOT NULL, started_at_ms INTEGER NOT NULL, area_ha REAL NOT NULL, distance_worked_m REAL NOT NULL, duration_ms REAL NOT NULL, version INTEGER, remote_state TEXT, vectors TEXT NOT NULL, data TEXT NOT NULL);
INSERT INTO jobs VALUES('00000000-0000-4000-8000-000000000140','2026-04-01T00:00:00.000Z',NULL,'00000000-0000-4000-8000-000000000110','00000000-0000-4000-8000-000000000120','completed',1743465600000,0.27000000000000001776,900.0,1200000.0,7,'{"vectors":{"id":{"76569b24ec19c9cb":1777593600300}},"snapshotRevision":1,"pointCount":12,"isDeleted":false}','{"id":{"76569b24ec19c9cb":1777593600300}}','{"id":"00000000-0000-4000-8000-000000000140","createdAt":"2026-04-01T00:00:00.000Z","deletedAt":null,"machineId":"00000000-0000-4000-8000-000000000110","fieldId":"00000000-0000-4000-8000-000000000120","pathId":"00000000-0000-4000-8000-000000000131","presetId":null,"deviceId":"00000000-0000-4000-8000-000000000002","continuedJobId":null,"state":"completed","startedAt":"2025-04-01T00:00:00.000Z","endedAt":"2025-04-01T00:20:00.000Z","distanceWorkedM":900,"areaHa":0.27,"avgErrorCm":1.8,"durationMs":1200000,"trackPointCount":12,"workType":null,"note":"Wet 🚜","machineName":"Ｋｕｂｏｔａ 60","fieldName":"北の田","pathName":"곡선","implementWidthM":3,"outline":[{"lat":37.8,"lon":139},{"lat":37.8,"lon":139.00013625},{"lat":37.80036038,"lon":139.00013626},{"lat":37.80036038,"lon":139}]}');
INSERT INTO jobs VALUES('1a964872-6046-4f96-958e-de0981d15e75','2026-05-01T00:00:00.600Z',NULL,'00000000-0000-4000-8000-000000000110','00000000-0000-4000-8000-000000000120','running',1777593600600,0.010932812499999999822,36.67356594923227675,24900.0,10,'{"vectors":{"id":{"76569b24ec19c9cb":1777593600600},"progress":{"76569b24ec19c9cb":1777593625900}},"snapshotRevision":1,"pointCount":66,"isDeleted":false}','{"id":{"76569b24ec19c9cb":1777593600600},"progress":{"76569b24ec19c9cb":1777593625900}}','{"id":"1a964872-6046-4f96-958e-de0981d15e75","createdAt":"2026-05-01T00:00:00.600Z","deletedAt":null,"machineId":"00000000-0000-4000-8000-000000000110","fieldId":"00000000-0000-4000-8000-000000000120","pathId":"00000000-0000-4000-8000-000000000130","presetId":"00000000-0000-4000-8000-000000000111","deviceId":"00000000-0000-4000-8000-000000000002","continuedJobId":null,"state":"running","startedAt":"2026-05-01T00:00:00.600Z","endedAt":null,"distanceWorkedM":36.67356594923228,"areaHa":0.0109328125,"avgErrorCm":0.5875,"durationMs":24900,"trackPointCount":66,"workType":"puddling","note":"","machineName":"Ｋｕｂｏｔａ 60","fieldName":"北の田","pathName":"AB line","implementWidthM":3,"outline":[{"lat":37.8,"lon":139},{"lat":37.8,"lon":139.00013625},{"lat":37.80036038,"lon":139.00013626},{"lat":37.80036038,"lon":139}]}');
CREATE TABLE job_snapshots (
    job_id TEXT PRIMARY KEY,
    revision INTEGER NOT NULL,
    data TEXT NOT NULL
  );
INSERT INTO job_snapshots VALUES('00000000-0000-4000-8000-000000000140',1,'{"field":{"boundary":[{"lat":37.79999999999999,"lon":139},{"lat":37.79999999950755,"lon":139.0003406363412},{"lat":37.80090095962893,"lon":139.00034064047884},{"lat":37.800900960121375,"lon":139}],"obstacles":[],"entrance":null},"path":{"mode":"straight","pointA":{"lat":37.800090095895236,"lon":139.0001703183775},"pointB":{"lat":37.80081086399234,"lon":139.00017032003257},"headingDeg":null,"lengthM":null,"sourcePoints":[],"options":{"automaticTurns":false,"passHeadingDeg":null,"headlandLapCount":null,"workHeadland":true,"replayAsRecorded":false}},"vehicle":{"implementWidthM":3,"overlapM":0,"turnRadiusM":3.5,"frontOverhangM":3,"rearOverhangM":1.5,"allowReverse":true,"maxSpeedKmh":6},"route":{"origin":{"lat":37.8,"lon":139},"segments":[{"kind":"pass","reverse":false,"passNumber":1,"points":[{"x":15,"y":10},{"x":15,"y":90}]}]}}');
INSERT INTO job_snapshots VALUES('1a964872-6046-4f96-958e-de0981d15e75',1,'{"field":{"boundary":[{"lat":37.8,"lon":139},{"lat":37.8,"lon":139.00013625},{"lat":37.80036038,"lon":139.00013626},{"lat":37.80036038,"lon":139}],"obstacles":[[{"lat":37.80035137,"lon":139.00000227},{"lat":37.80035137,"lon":139.00000908},{"lat":37.80035588,"lon":139.00000568}]],"entrance":{"lat":37.8,"lon":139}},"path":{"mode":"straight","pointA":{"lat":37.8000901,"lon":139.00006813},"pointB":{"lat":37.80027029,"lon":139.00006813},"headingDeg":null,"lengthM":null,"sourcePoints":[],"options":{"automaticTurns":false,"passHeadingDeg":null,"headlandLapCount":null,"workHeadland":true,"replayAsRecorded":false}},"vehicle":{"implementWidthM":3,"overlapM":0.1,"turnRadiusM":3.5,"frontOverhangM":2.6,"rearOverhangM":1.5,"allowReverse":true,"maxSpeedKmh":6},"route":{"origin":{"lat":37.8,"lon":139},"segments":[{"kind":"pass","reverse":false,"passNumber":1,"points":[{"x":8.900238690422878,"y":2.600006486235165},{"x":8.900213328291386,"y":37.39955528940601}]},{"kind":"manual","reverse":false,"passNumber":0,"points":[{"x":8.900213328291386,"y":37.39955528940601},{"x":6.0002133282921575,"y":37.39955317586025}]},{"kind":"pass","reverse":false,"passNumber":2,"points":[{"x":6.0002133282921575,"y":37.39955317586025},{"x":6.000238690423629,"y":2.6000043728204503}]},{"kind":"manual","reverse":false,"passNumber":0,"points":[{"x":6.000238690423629,"y":2.6000043728204503},{"x":3.100238690424419,"y":2.6000022594057395}]},{"kind":"pass","reverse":false,"passNumber":3,"points":[{"x":3.100238690424419,"y":2.6000022594057395},{"x":3.1002133282929276,"y":37.39955106231449}]}]}}');
CREATE TABLE track_chunks (
    job_id TEXT NOT NULL,
    first_sequence_number INTEGER NOT NULL,
    point_count INTEGER NOT NULL,
    bytes BLOB NOT NULL,
    PRIMARY KEY (job_id, first_sequence_number)
  );
INSERT INTO track_chunks VALUES('00000000-0000-4000-8000-000000000140',0,12,X'0218e4f0f2941c840702010201000201020102cec689c86700000000000000000000008080b8e5a867d80400000000000000000000270202020202020202020202020202160204');
INSERT INTO track_chunks VALUES('1a964872-6046-4f96-958e-de0981d15e75',0,62,X'027cd088f2941cd00741f0013205069d020494020aa30294020a04a502a6020b069b0203a602ad02a20206a1029a0212a902050807069c020601a30201020000030402980209910204a402a70204a6021787020300a80221950111338505eec98ac8671318060000060d001108030a02040d0a0809100f0303120a0b17120c0b0d090a12100d0201141507060f0604040c070b0a050b060a0203000c0b121117b0a9ae8dbc67d00faf0900000000c70100c80100c701c8010000c701c8010000c70100c801c701c80100c701c80100c70100000000c8010000c70100000000000000c80100c70100c801c70100c80100c7010000c8010000c801d804c70103110408080a0e00020b0709010002070204000c01030908100611000c0109150d0412060606180203040d0503000a040500010d090002010006000e01050202027a0204');
INSERT INTO track_chunks VALUES('1a964872-6046-4f96-958e-de0981d15e75',62,4,X'0208b6f2f5941cd907a9012ba2968ac867020a05b895b18dbc67d00fe707c70116030707020402060404');
CREATE TABLE track_points (
    job_id TEXT NOT NULL,
    sequence_number INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    t REAL NOT NULL,
    cross_track_cm REAL NOT NULL,
    pass_number INTEGER NOT NULL,
    flags INTEGER NOT NULL,
    metrics TEXT NOT NULL,
    PRIMARY KEY (job_id, sequence_number)
  ) WITHOUT ROWID;
INSERT INTO track_points VALUES('1a964872-6046-4f96-958e-de0981d15e75',66,37.800315689999997915,139.0000680999999929,1777593626100.0,-9.8000000000000007105,2,2,'{"distanceWorkedM":37.17514308139472,"areaHa":0.0110765625,"avgErrorCm":0.7292307692307692,"durationMs":25200,"trackPointCount":67}');
INSERT INTO track_points VALUES('1a964872-6046-4f96-958e-de0981d15e75',67,37.800309669999997198,139.00006801000000677,1777593626500.0,-9.0,2,2,'{"distanceWorkedM":37.842699205743685,"areaHa":0.0112671875,"avgErrorCm":0.8545454545454545,"durationMs":25600,"trackPointCount":68}');
INSERT INTO track_points VALUES('1a964872-6046-4f96-958e-de0981d15e75',68,37.800305149999999798,139.00006791000001271,1777593626800.0,-8.0,2,2,'{"distanceWorkedM":38.344254428338644,"areaHa":0.011415625,"avgErrorCm":0.9611940298507462,"durationMs":25900,"trackPointCount":69}');
INSERT INTO track_points VALUES('1a964872-6046-4f96-958e-de0981d15e75',69,37.800300610000000744,139.00006779000000278,1777593627100.0,-7.0,2,2,'{"distanceWorkedM":38.84837941031684,"areaHa":0.0115625,"avgErrorCm":1.0499999999999998,"durationMs":26200,"trackPointCount":70}');
CREATE TABLE recording_points (
    id INTEGER PRIMARY KEY,
    recording_key TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  );
INSERT INTO recording_points VALUES(1,'00000000-0000-4000-8000-000000000150/0',37.800090099999998471,139.00006812999998828);
INSERT INTO recording_points VALUES(2,'00000000-0000-4000-8000-000000000150/0',37.800180189999998958,139.00007039999999847);
CREATE TABLE local_values (key TEXT PRIMARY KEY, value BLOB);
INSERT INTO local_values VALUES('deviceId','"00000000-0000-4000-8000-000000000002"');
INSERT INTO local_values VALUES('job/lastDrivenId','"1a964872-6046-4f96-958e-de0981d15e75"');
INSERT INTO local_values VALUES('job/1a964872-6046-4f96-958e-de0981d15e75/progress.1','{"offset":{"x":-0.09999999999997344,"y":-7.288063309632257e-8},"cursor":{"segmentIndex":2,"isOpposite":false,"stationM":2.3606679247192783,"hasEnded":false},"segmentStates":{"0":"worked"},"drivenIntervals":{"2":[{"start":0.004667924719278163,"end":0.004667924719278163},{"start":2.196667924719278,"end":2.3606679247192783}]}}');
INSERT INTO local_values VALUES('recordings.v1','[{"id":"00000000-0000-4000-8000-000000000150","target":{"kind":"path","fieldId":"00000000-0000-4000-8000-000000000120","mode":"memory"},"source":{"kind":"device"},"isRtkFixed":false,"editorState":null}]');
CREATE TABLE outbox (
    resource TEXT NOT NULL,
    record_id TEXT NOT NULL,
    rejection_code TEXT,
    PRIMARY KEY (resource, record_id)
  );
INSERT INTO outbox VALUES('fields','00000000-0000-4000-8000-000000000120',NULL);
CREATE TABLE sync_state (
    replica_id TEXT NOT NULL,
    cursor TEXT,
    last_synced_at TEXT
  );
INSERT INTO sync_state VALUES('76569b24ec19c9cb','10.e6a852293ef9455a','2026-05-01T00:00:25.900Z');
CREATE TABLE pulled_versions (resource TEXT PRIMARY KEY, version INTEGER NOT NULL);
INSERT INTO pulled_versions VALUES('machines',10);
CREATE TABLE sync_conflicts (
    record_id TEXT PRIMARY KEY,
    resource TEXT NOT NULL,
    kind TEXT NOT NULL,
    original_name TEXT NOT NULL,
    new_name TEXT NOT NULL
  );
CREATE INDEX fields_by_creation ON fields (deleted_at, created_at);
CREATE INDEX paths_by_field ON paths (deleted_at, field_id, created_at);
CREATE INDEX jobs_by_start ON jobs (
    deleted_at, started_at_ms, id, machine_id, field_id, state,
    area_ha, distance_worked_m, duration_ms
  );
CREATE VIEW unsealed_metrics AS
    SELECT job_id, metrics, max(sequence_number) FROM track_points GROUP BY job_id;
PRAGMA user_version = 1;
