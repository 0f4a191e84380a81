from fanchant.jobs import run_job


async def test_job_is_skipped_while_it_is_running(runtime):
    start_times = []

    async def scan_rows(runtime, now):
        start_times.append(now)
        await run_job(runtime, scan_rows)

    await run_job(runtime, scan_rows)

    assert len(start_times) == 1
