from testing.records import build_point, build_record, build_tombstone


def test_plain_pull_returns_no_points(api):
    api.push_records(build_record("workday"), build_point())

    assert api.pull_records() == [build_record("workday")]


def test_route_pages_hold_one_workday_in_time_order(api):
    points = [build_point("id-1", index) for index in range(5)]
    api.push_records(*reversed(points), build_point("id-2"))

    assert api.pull_records(workdayId="id-1", limit=2) == points


def test_route_cursor_is_the_last_recorded_at(api):
    api.push_records(build_point(index=0), build_point(index=1))

    assert api.pull_page(workdayId="id-1")["nextCursor"] == "2024-05-01T09:00:02.000Z"


def test_route_excludes_the_point_recorded_at_since(api):
    api.push_records(build_point(index=0), build_point(index=1))

    points = api.pull_records(workdayId="id-1", since="2024-05-01T09:00:00.000Z")

    assert points == [build_point(index=1)]


def test_record_id_is_derived_from_the_workday_and_the_time(api):
    api.push_records(build_point(recordedAt="2024-05-01T18:00:00.123+09:00"))

    assert api.pull_records(workdayId="id-1")[0]["recordId"] == "id-1:1714554000123"


def test_point_of_a_workday_with_the_longest_id_is_stored(api):
    api.push_records(build_point("w" * 128))

    assert api.pull_records(workdayId="w" * 128) == [build_point("w" * 128)]


def test_unknown_accuracy_and_speed_stay_null(api):
    point = build_point(accuracyM=None, speedMps=None)

    api.push_records(point)

    assert api.pull_records(workdayId="id-1") == [point]


def test_point_twice_in_one_push_is_stored_once(api):
    api.push_records(build_point(), build_point())

    assert api.pull_records(workdayId="id-1") == [build_point()]


def test_stored_point_is_immutable(api):
    api.push_records(build_point())
    later_tombstone = build_tombstone("route_point", build_point()["recordId"], version=2)

    api.push_records({**later_tombstone, "data": build_point(lat=0)["data"]}, later_tombstone)

    assert api.pull_records(workdayId="id-1") == [build_point()]


def test_points_that_arrive_before_their_workday_are_kept(api):
    api.push_records(build_point())

    api.push_records(build_record("workday"))

    assert api.pull_records(workdayId="id-1") == [build_point()]


def test_workday_tombstone_deletes_only_its_points(api):
    api.push_records(build_point("id-1"), build_point("id-2"))

    api.push_records(build_tombstone("workday", "id-1"))

    assert api.pull_records(workdayId="id-1") == []
    assert api.pull_records(workdayId="id-2") == [build_point("id-2")]


def test_stale_workday_tombstone_keeps_the_points(api):
    api.push_records(build_record("workday", version=1), build_point())

    api.push_records(build_tombstone("workday"))

    assert api.pull_records(workdayId="id-1") == [build_point()]


def test_points_of_a_deleted_workday_are_accepted_and_dropped(api):
    api.push_records(build_tombstone("workday", "id-1"))

    api.push_records(build_point("id-1"), build_point("id-2"))

    assert api.pull_records(workdayId="id-1") == []
    assert api.pull_records(workdayId="id-2") == [build_point("id-2")]


def test_restored_workday_takes_its_points_again_in_the_same_push(api):
    api.push_records(build_record("workday"), build_point())
    api.push_records(build_tombstone("workday", version=1))

    api.push_records(build_point(), build_record("workday", version=2))

    assert api.pull_records(workdayId="id-1") == [build_point()]


def test_route_can_mix_known_and_unknown_speeds(api):
    speeds = [None, 0, 12.5]
    points = [build_point(index=index, speedMps=speed) for index, speed in enumerate(speeds)]

    api.push_records(*points)

    assert api.pull_records(workdayId="id-1") == points
