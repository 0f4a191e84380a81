from tests.requests import list_items


async def send_report(client, target_type, target_id, reason="spam"):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": reason}
    return await client.post("/reports", json=body)


async def report_target(client, target_type, target_id, reason="spam"):
    (await send_report(client, target_type, target_id, reason)).raise_for_status()


async def get_groups(editor_client, status="open"):
    return await list_items(editor_client, "/editor/reports", status=status)
