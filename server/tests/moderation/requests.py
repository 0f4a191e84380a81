async def report_target(client, target_type, target_id, reason="spam"):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": reason}
    (await client.post("/reports", json=body)).raise_for_status()


async def get_groups(editor_client, status="open"):
    response = await editor_client.get("/editor/reports", params={"status": status})
    return response.raise_for_status().json()["items"]
