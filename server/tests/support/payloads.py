from tests.support.site import create_id

SIGNATURE_BYTES = b'{"format":"putlog-signature","version":1,"path":"M0 0L9 9"}'


def create_media_key(extension="sig"):
    return f"{create_id()}.{extension}"


def build_assessment(author, **fields):
    signature = {
        "userId": author.user_id,
        "at": "2027-01-11T07:00:00.000Z",
        "signatureUri": create_media_key(),
    }
    return {
        "id": create_id(),
        "workPackId": None,
        "task": "Add a lift",
        "hazards": [{"text": "Falls", "control": "Harness"}],
        "userIds": [author.user_id],
        "signatures": [signature],
        "parentId": None,
        "status": "submitted",
        "reviewComment": "",
        "signOff": None,
        **fields,
    }
